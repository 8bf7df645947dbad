import { useValue } from '@legendapp/state/react';
import type { ReactNode } from 'react';

import { Group } from '@/components/Group';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SheetBody } from '@/components/SheetBody';
import { LANGUAGES, type VoiceLanguage } from '@/core/voice/languages';
import { useApp } from '@/helpers/appContext';
import { useClose } from '@/helpers/useClose';

export function LanguageSheet(): ReactNode {
  const { voiceLang } = useApp().settings$;
  const current = useValue(voiceLang);
  const close = useClose();

  function choose(language: string): void {
    voiceLang.set(language as VoiceLanguage);
    close();
  }

  return (
    <Sheet title="Voice language">
      <SheetBody>
        <Group>
          {Object.entries(LANGUAGES).map(([language, { name, phrases }]) => (
            <Row
              key={language}
              role="radio"
              label={name}
              aria-checked={language === current}
              title={name}
              detail={`“${phrases.nextRow[0]}”, “${phrases.undo[0]}”`}
              onPress={() => choose(language)}
            >
              {language === current && <Icon name="check" tone="accentText" />}
            </Row>
          ))}
        </Group>
      </SheetBody>
    </Sheet>
  );
}
