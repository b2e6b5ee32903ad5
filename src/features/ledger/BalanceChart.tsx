import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { SvgGradient } from '../../components/SvgGradient';
import { useLayoutWidth } from '../../components/useLayoutWidth';

const HEIGHT = 112;
/** Keeps the end marker inside the drawing. */
const INSET = 7;

/** `balances` holds at least two evenly spaced values, oldest first. */
export function BalanceChart({ balances }: { balances: number[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, onLayout } = useLayoutWidth();
  const maxBalance = Math.max(1, ...balances);
  const startBalance = balances[0] ?? 0;
  const endBalance = balances.at(-1) ?? 0;

  function getX(index: number): number {
    return 2 + (index / (balances.length - 1)) * (width - INSET - 2);
  }

  function getY(balance: number): number {
    return HEIGHT - INSET - (balance / maxBalance) * (HEIGHT - 2 * INSET);
  }

  const linePath = `M${balances.map((balance, index) => `${getX(index)} ${getY(balance)}`).join('L')}`;

  return (
    <View
      accessible
      role="img"
      aria-label={t('ledger.chartDescription', { startBalance, endBalance })}
      onLayout={onLayout}
    >
      <Svg width={width} height={HEIGHT}>
        <SvgGradient
          id={gradientId}
          colors={[colors.debtLine, colors.debtLine]}
          opacities={[0.32, 0]}
          direction="down"
        />
        <Path d={`${linePath}V${HEIGHT}H${getX(0)}z`} fill={`url(#${gradientId})`} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.debtLine}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={getX(balances.length - 1)}
          cy={getY(endBalance)}
          r={5.5}
          fill={endBalance > 0 ? colors.debtLine : colors.met}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
