import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faCloud } from '@fortawesome/free-solid-svg-icons/faCloud';
import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faGripVertical } from '@fortawesome/free-solid-svg-icons/faGripVertical';
import { faHand } from '@fortawesome/free-solid-svg-icons/faHand';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { faLanguage } from '@fortawesome/free-solid-svg-icons/faLanguage';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { faListOl } from '@fortawesome/free-solid-svg-icons/faListOl';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faLockOpen } from '@fortawesome/free-solid-svg-icons/faLockOpen';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faMicrophoneSlash } from '@fortawesome/free-solid-svg-icons/faMicrophoneSlash';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRepeat } from '@fortawesome/free-solid-svg-icons/faRepeat';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import { faTableCellsLarge } from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { faTrashArrowUp } from '@fortawesome/free-solid-svg-icons/faTrashArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faWaveSquare } from '@fortawesome/free-solid-svg-icons/faWaveSquare';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

export const ICONS = {
  add: faPlus,
  alert: faTriangleExclamation,
  aloud: faVolumeHigh,
  awake: faSun,
  back: faChevronLeft,
  check: faCheck,
  close: faXmark,
  cloud: faCloud,
  counters: faLayerGroup,
  delete: faTrash,
  down: faChevronDown,
  edit: faPen,
  finish: faFlagCheckered,
  forward: faChevronRight,
  goTo: faArrowRight,
  grip: faGripVertical,
  hand: faHand,
  haptics: faWaveSquare,
  history: faClockRotateLeft,
  home: faHouse,
  key: faKeyboard,
  language: faLanguage,
  locked: faLock,
  marker: faLocationDot,
  more: faEllipsis,
  pause: faPause,
  play: faPlay,
  repeat: faRepeat,
  restore: faTrashArrowUp,
  settings: faGear,
  steps: faListOl,
  subtract: faMinus,
  tabs: faClone,
  tap: faHandPointer,
  undo: faRotateLeft,
  unlocked: faLockOpen,
  up: faChevronUp,
  user: faUser,
  voice: faMicrophone,
  voiceOff: faMicrophoneSlash,
  widget: faTableCellsLarge,
};

export type IconName = keyof typeof ICONS;
