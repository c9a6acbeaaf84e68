import { frameSignature } from '@waste/frontend';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../styles/theme';

interface Props {
  svgPath: string;
  /** What a screen reader says. */
  label?: string;
  height?: number;
}

/** A stored signature, as it was drawn. */
export function SignatureView({ svgPath, label, height = 72 }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const frame = useMemo(() => frameSignature(svgPath, height), [svgPath, height]);
  if (!frame) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={label ?? t('Signature')}
      style={{ height, width: frame.width, maxWidth: '100%' }}
    >
      <Svg width="100%" height="100%" viewBox={frame.viewBox}>
        <Path
          d={frame.path}
          fill="none"
          stroke={colors.text}
          strokeWidth={frame.penWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
