import type { JSX } from 'react';
import { FlexWidget, type WidgetRepresentation } from 'react-native-android-widget';

import { dark, light } from '@/constants/palette';

import { AddBadge, Bar, LINE_HEIGHT, Well, Words, type Colors } from './androidParts';
import type { WidgetContent, ProjectContent } from './content';

/** The room that the launcher gave one widget, in dp, and the system's text size. */
interface Slot {
  width: number;
  height: number;
  fontScale: number;
  withInstruction: boolean;
}

interface ProjectProps {
  project: ProjectContent;
  colors: Colors;
  width: number;
  height: number;
  scale: number;
}

const PADDING = 14;
const GAP = 10;
const SIZE = { heading: 11, name: 15, row: 34, caption: 12, instruction: 14 };
const ESSENTIALS_HEIGHT = (SIZE.name + SIZE.row + SIZE.caption) * LINE_HEIGHT;
const DETAIL_HEIGHT = SIZE.caption * LINE_HEIGHT;
const FIGURES_HEIGHT = ESSENTIALS_HEIGHT + DETAIL_HEIGHT + SIZE.heading * LINE_HEIGHT;
const MIN_WELL_HEIGHT = 54;
/** No "Row …" in Figtree ExtraBold has wider characters on average, as a share of its size. */
const CHARACTER_WIDTH = 0.62;

function Figures({ project, colors, width, height, scale }: ProjectProps): JSX.Element {
  const fits = (needed: number): boolean => height >= needed * scale;
  const rowSize = Math.min(SIZE.row * scale, width / (project.row.length * CHARACTER_WIDTH));
  return (
    <FlexWidget style={{ width, height, justifyContent: 'space-between' }}>
      <FlexWidget>
        {fits(FIGURES_HEIGHT) && (
          <Words text="TODAY" size={SIZE.heading * scale} weight="700" color={colors.accentText} />
        )}
        <Words text={project.name} size={SIZE.name * scale} weight="700" color={colors.body} />
      </FlexWidget>
      <FlexWidget>
        <Words text={project.row} size={rowSize} weight="800" color={colors.accentText} />
        {project.detail !== '' && fits(ESSENTIALS_HEIGHT + DETAIL_HEIGHT) && (
          <Words text={project.detail} size={SIZE.caption * scale} color={colors.secondary} />
        )}
      </FlexWidget>
      <FlexWidget style={{ width, flexDirection: 'row', alignItems: 'center', flexGap: 8 }}>
        <Bar filled={project.filled} colors={colors} />
        <Words text={project.percent} size={SIZE.caption * scale} weight="700" color={colors.body} />
      </FlexWidget>
    </FlexWidget>
  );
}

/** The instruction goes under the figures, as on the Today card, or beside them in a low widget. */
function FiguresAndInstruction(props: ProjectProps): JSX.Element {
  const { project, colors, width, height, scale } = props;
  const left = height - FIGURES_HEIGHT * scale - GAP;
  const under = left >= MIN_WELL_HEIGHT * scale;
  const column = under ? width : (width - GAP) / 2;
  return (
    <FlexWidget style={{ flexDirection: under ? 'column' : 'row', flexGap: GAP }}>
      <Figures {...props} width={column} height={under ? FIGURES_HEIGHT * scale : height} />
      <Well
        text={project.instruction}
        size={SIZE.instruction * scale}
        width={column}
        height={under ? left : height}
        colors={colors}
      />
    </FlexWidget>
  );
}

function Card({
  content,
  slot,
  colors,
}: {
  content: WidgetContent;
  slot: Slot;
  colors: Colors;
}): JSX.Element {
  const { project, label, url } = content;
  const width = slot.width - 2 * PADDING;
  const height = slot.height - 2 * PADDING;
  // A widget cannot scroll, so its text follows the system's size only as far as there is room.
  const scale = Math.min(slot.fontScale, Math.max(1, Math.min(width, height) / FIGURES_HEIGHT));
  const instruction = slot.withInstruction && project?.instruction;
  const Project = instruction ? FiguresAndInstruction : Figures;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={instruction ? `${label}. ${instruction}` : label}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        flexGap: GAP,
        borderRadius: 20,
        backgroundColor: colors.card,
      }}
    >
      {!project && <AddBadge colors={colors} />}
      {project ? (
        <Project project={project} colors={colors} width={width} height={height} scale={scale} />
      ) : (
        <Words text={label} size={SIZE.instruction * scale} weight="700" color={colors.body} />
      )}
    </FlexWidget>
  );
}

/** Both themes are drawn at once, so that the launcher can switch without waking the app. */
export function androidWidget(content: WidgetContent, slot: Slot): WidgetRepresentation {
  return {
    light: <Card content={content} slot={slot} colors={light as Colors} />,
    dark: <Card content={content} slot={slot} colors={dark as Colors} />,
  };
}
