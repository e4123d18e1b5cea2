import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import type { BarcodeScannerProps } from '@/services/camera';
import { useServices } from '@/services/services';

const FRAME_SIZE = { width: 256, height: 168 };
/** Four rounded corners, clockwise from the top left. */
const FRAME_PATH =
  'M2 38V18Q2 2 18 2H38 M218 2H238Q254 2 254 18V38 M254 130V150Q254 166 238 166H218 M38 166H18Q2 166 2 150V130';

/** The camera preview under an aiming frame. */
export function Viewfinder({ onScan }: Pick<BarcodeScannerProps, 'onScan'>): ReactNode {
  const { BarcodeScanner } = useServices().camera;
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.viewfinder, { borderColor: colors.border }]}>
      {isFocused && <BarcodeScanner onScan={onScan} style={StyleSheet.absoluteFill} />}
      <View aria-hidden style={styles.frame}>
        <Svg {...FRAME_SIZE}>
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: FRAME_SIZE.height + 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  frame: { pointerEvents: 'none' },
});
