import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';
import { useTint } from '@/hooks/useTint';

type IllustrationProps = { icon?: IconName; color?: ColorName };

const WIDTH = 224;
const HEIGHT = 88;
const FULL_TRACE_PATH = 'M2 48H80l8-8 8 8h5l8-32 10 54 7-22h8l8-10 9 10H222';
const SIDE_TRACES_PATH = 'M2 46H26l5-8 7 16 5-8H60M164 46h17l5-8 7 16 5-8H222';

/** An ECG trace across a disc. With an icon, the trace runs on both sides of the disc. */
export function Illustration({ icon, color }: IllustrationProps): ReactElement {
  const { colors, tints } = useTheme();
  const tint = useTint(color);

  return (
    <View aria-hidden style={styles.illustration}>
      <Canvas style={styles.canvas}>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={42} color={tints[tint]} />
        <Path
          path={icon ? SIDE_TRACES_PATH : FULL_TRACE_PATH}
          color={colors[tint]}
          opacity={icon ? 0.45 : 1}
          style="stroke"
          strokeWidth={3}
          strokeCap="round"
          strokeJoin="round"
        />
      </Canvas>
      {icon && <Icon name={icon} size={38} color={tint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', width: WIDTH, height: HEIGHT },
});
