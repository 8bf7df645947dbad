import { Gauge, HStack, Image, ProgressView, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  shapes,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { Palette } from '@/constants/palette';

import type { WidgetContent, ProjectContent } from './content';

interface IosWidgetProps {
  content?: WidgetContent;
  palettes?: Record<'light' | 'dark', Palette>;
}

type Font = Parameters<typeof font>[0];

/**
 * The directive turns this function into source text that runs in the widget extension. There it can
 * reach only its arguments and @expo/ui, so its parts are declared inside it and its colours are props.
 */
export function IosWidget(
  { content, palettes }: IosWidgetProps,
  environment: WidgetEnvironment,
): JSX.Element {
  'widget';
  // WidgetKit asks for its placeholder with no props.
  if (!content || !palettes) return <Text modifiers={[containerBackground('clear', 'widget')]}>Hookrow</Text>;

  const family = environment.widgetFamily;
  const colors = palettes[environment.colorScheme ?? 'light'];
  const onLockScreen = family.startsWith('accessory');
  // The lock screen and a tinted home screen repaint every view in one colour, keeping only its opacity.
  const tinted = environment.widgetRenderingMode !== 'fullColor';
  const ink = (color: string): string => (tinted ? 'white' : color);
  const fill = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });

  const words = (text: string, style: Font, color = colors.body, lines = 1): JSX.Element => (
    <Text modifiers={[font(style), foregroundStyle(ink(color)), lineLimit(lines)]}>{text}</Text>
  );

  // A figure shrinks to fit, where words are cut short.
  const figure = (text: string, style: Font, color?: string): JSX.Element => (
    <HStack modifiers={[monospacedDigit(), minimumScaleFactor(0.3), layoutPriority(1)]}>
      {words(text, style, color)}
    </HStack>
  );

  const bar = (project: ProjectContent): JSX.Element => (
    <HStack spacing={8}>
      <ProgressView
        value={project.filled / 100}
        modifiers={[progressViewStyle('linear'), tint(ink(colors.accent))]}
      />
      {figure(project.percent, { textStyle: 'caption', weight: 'bold' })}
    </HStack>
  );

  const well = (instruction: string): JSX.Element => (
    <VStack
      modifiers={[
        padding({ all: 10 }),
        fill,
        background(tinted ? '#ffffff26' : colors.inset, shapes.roundedRectangle({ cornerRadius: 12 })),
      ]}
    >
      {words(instruction, { textStyle: 'footnote' }, colors.body, 7)}
    </VStack>
  );

  const instruction = family === 'systemMedium' ? content.project?.instruction : '';

  const today = (project: ProjectContent): JSX.Element => {
    switch (family) {
      case 'accessoryInline':
        return <Text>{`${project.row} · ${project.percent}`}</Text>;
      case 'accessoryCircular':
        // The extension does not draw a gauge's own labels, so they are laid over it.
        return (
          <ZStack>
            <Gauge value={project.filled / 100} modifiers={[gaugeStyle('circularCapacity')]} />
            <VStack spacing={0} modifiers={[frame({ width: 40 })]}>
              {figure(project.count, { size: 20, weight: 'heavy' })}
              {figure(project.percent, { size: 11, weight: 'semibold' })}
            </VStack>
          </ZStack>
        );
      case 'accessoryRectangular':
        return (
          <VStack alignment="leading" spacing={0}>
            {words(project.name, { textStyle: 'caption', weight: 'semibold' })}
            {figure(project.row, { size: 22, weight: 'heavy' })}
            {bar(project)}
          </VStack>
        );
      default:
        return (
          <HStack spacing={14}>
            <VStack alignment="leading" spacing={0} modifiers={[fill]}>
              {words('TODAY', { textStyle: 'caption2', weight: 'bold' }, colors.accentText)}
              {words(project.name, { textStyle: 'subheadline', weight: 'bold' })}
              <Spacer minLength={0} />
              {figure(project.row, { size: 34, weight: 'heavy' }, colors.accentText)}
              {project.detail !== '' && words(project.detail, { textStyle: 'caption' }, colors.secondary)}
              <Spacer minLength={0} />
              {bar(project)}
            </VStack>
            {!!instruction && well(instruction)}
          </HStack>
        );
    }
  };

  const invitation = (label: string): JSX.Element =>
    family === 'accessoryInline' ? (
      <Text>{label}</Text>
    ) : (
      <VStack spacing={8} modifiers={[multilineTextAlignment('center'), minimumScaleFactor(0.6)]}>
        {!onLockScreen && <Image systemName="plus.circle.fill" size={40} color={ink(colors.accent)} />}
        {words(label, { textStyle: 'subheadline', weight: 'bold' }, colors.body, 2)}
      </VStack>
    );

  // Before iOS 17 the system gives a widget neither margins nor a container background.
  const card =
    onLockScreen || environment.widgetContentMargins
      ? [containerBackground(onLockScreen ? 'clear' : colors.card, 'widget')]
      : [padding({ all: 16 }), frame({ maxWidth: Infinity, maxHeight: Infinity }), background(colors.card)];

  return (
    <ZStack
      modifiers={card.concat(
        dynamicTypeSize({ max: 'xxLarge' }),
        accessibilityElement('ignore'),
        accessibilityLabel(instruction ? `${content.label}. ${instruction}` : content.label),
        widgetURL(content.url),
      )}
    >
      {content.project ? today(content.project) : invitation(content.label)}
    </ZStack>
  );
}
