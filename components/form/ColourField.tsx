import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider } from 'reanimated-color-picker';

import { hues, light } from '@/constants/palette';
import { RADIUS } from '@/constants/sizes';
import { capitalised } from '@/helpers/wording';

import { Card } from '../Card';
import { Icon } from '../Icon';
import { Press } from '../Press';
import { Field } from './Field';

/** Named swatches, and a slider for any other colour. */
export function ColourField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, onChange } = useController<Record<string, string>>({ name }).field;
  return (
    <Field label={label}>
      <Card radius={RADIUS.field} style={styles.card}>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {Object.entries(hues).map(([hue, hex]) => (
            <Press
              key={hue}
              role="radio"
              label={capitalised(hue)}
              aria-checked={hex === value}
              style={styles.choice}
              onPress={() => onChange(hex)}
            >
              <View style={[styles.swatch, { backgroundColor: hex }]}>
                {hex === value && <Icon name="check" size={16} colour={light.onAccent} />}
              </View>
            </Press>
          ))}
        </View>
        <View style={styles.slider}>
          <ColorPicker
            value={value}
            boundedThumb
            sliderThickness={44}
            thumbSize={44}
            onCompleteJS={({ hex }) => onChange(hex.slice(0, 7))}
          >
            <HueSlider accessibilityLabel="Any other colour" style={styles.track} />
          </ColorPicker>
        </View>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 8 },
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { width: '25%', alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.well },
  swatch: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  slider: { padding: 6 },
  track: { borderRadius: 22 },
});
