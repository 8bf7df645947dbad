export type VoiceLanguage = 'en' | 'es' | 'fr' | 'de' | 'nl' | 'pt';

export type Command = 'nextRow' | 'next' | 'back' | 'nextRepeat' | 'undo' | 'stop';

/** Why a command was not carried out, where that is worth saying aloud. */
export type Refusal = 'nothing-to-undo' | 'no-repeat' | 'finished';

interface Language {
  name: string;
  /** Used where the device has no region of its own for this language. */
  locale: string;
  /** The first phrase is the one shown. The rest are other words for it, and what recognizers take it for. */
  phrases: Record<Command, readonly [string, ...string[]]>;
  replies: Record<'row' | Refusal, string>;
}

export const LANGUAGES: Record<VoiceLanguage, Language> = {
  en: {
    name: 'English',
    locale: 'en-US',
    phrases: {
      nextRow: ['next row', 'next round', 'next roe', 'next ro', 'next rho', 'next rowe', 'necks row'],
      next: ['next'],
      back: ['back'],
      nextRepeat: ['next repeat'],
      undo: ['undo', 'un do', 'undue'],
      stop: ['stop listening'],
    },
    replies: {
      row: 'Row',
      'nothing-to-undo': 'Nothing to undo',
      'no-repeat': 'No repeat is set up',
      finished: 'This project is finished',
    },
  },
  es: {
    name: 'Español',
    locale: 'es-ES',
    phrases: {
      nextRow: ['siguiente fila', 'siguiente vuelta', 'siguiente hilera'],
      next: ['siguiente'],
      back: ['atrás'],
      nextRepeat: ['siguiente repetición'],
      undo: ['deshacer', 'des hacer'],
      stop: ['deja de escuchar', 'dejar de escuchar'],
    },
    replies: {
      row: 'Fila',
      'nothing-to-undo': 'No hay nada que deshacer',
      'no-repeat': 'No hay ninguna repetición configurada',
      finished: 'Este proyecto está terminado',
    },
  },
  fr: {
    name: 'Français',
    locale: 'fr-FR',
    phrases: {
      nextRow: ['rang suivant', 'tour suivant', 'rangs suivants', 'rend suivant', 'rends suivant'],
      next: ['suivant', 'suivants'],
      back: ['retour'],
      nextRepeat: ['répétition suivante', 'répétitions suivantes'],
      undo: ['annuler', 'annulez', 'annulé'],
      stop: ['arrête d’écouter', 'arrêter d’écouter', 'arrêtez d’écouter'],
    },
    replies: {
      row: 'Rang',
      'nothing-to-undo': 'Rien à annuler',
      'no-repeat': 'Aucune répétition n’est définie',
      finished: 'Ce projet est terminé',
    },
  },
  de: {
    name: 'Deutsch',
    locale: 'de-DE',
    phrases: {
      nextRow: ['nächste Reihe', 'nächste Runde', 'nächster Reihe'],
      next: ['weiter', 'nächste'],
      back: ['zurück'],
      nextRepeat: ['nächste Wiederholung', 'nächster Rapport'],
      undo: ['rückgängig', 'rückgängig machen'],
      stop: ['nicht mehr zuhören', 'nicht mehr zu hören', 'Zuhören beenden'],
    },
    replies: {
      row: 'Reihe',
      'nothing-to-undo': 'Nichts rückgängig zu machen',
      'no-repeat': 'Keine Wiederholung eingerichtet',
      finished: 'Dieses Projekt ist fertig',
    },
  },
  nl: {
    name: 'Nederlands',
    locale: 'nl-NL',
    phrases: {
      nextRow: ['volgende toer', 'volgende rij', 'volgende ronde', 'volgende tour'],
      next: ['volgende'],
      back: ['terug'],
      nextRepeat: ['volgende herhaling'],
      undo: ['ongedaan maken', 'maak ongedaan'],
      stop: ['stop met luisteren', 'stop luisteren'],
    },
    replies: {
      row: 'Toer',
      'nothing-to-undo': 'Niets om ongedaan te maken',
      'no-repeat': 'Er is geen herhaling ingesteld',
      finished: 'Dit project is af',
    },
  },
  pt: {
    name: 'Português',
    locale: 'pt-BR',
    phrases: {
      nextRow: ['próxima carreira', 'próxima volta', 'próxima fileira'],
      next: ['próximo', 'próxima'],
      back: ['voltar'],
      nextRepeat: ['próxima repetição'],
      undo: ['desfazer'],
      stop: ['parar de ouvir', 'pare de ouvir', 'para de ouvir'],
    },
    replies: {
      row: 'Carreira',
      'nothing-to-undo': 'Nada para desfazer',
      'no-repeat': 'Nenhuma repetição configurada',
      finished: 'Este projeto está concluído',
    },
  },
};
