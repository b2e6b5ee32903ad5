import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Footprints from 'lucide-react-native/icons/footprints';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { Routes } from '../routes';
import { useServices } from '../services/ServicesContext';
import { getTabBarClearance, getTabBarOffset, RADII, TAB_BAR_HEIGHT } from '../theme/layout';

/** iOS has no accessibility trait for `tab`. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { name: Routes.home, icon: Footprints },
  { name: Routes.history, icon: ChartColumn },
  { name: Routes.settings, icon: Settings },
];

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { LinearGradient } = useServices();
  const selectedName = state.routeNames[state.index];

  return (
    <>
      <View style={[styles.fade, { height: getTabBarClearance(insets.bottom) }]}>
        <LinearGradient
          colors={[`${colors.background}00`, colors.background, colors.background]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Bar
        role="tablist"
        style={{ bottom: getTabBarOffset(insets.bottom), boxShadow: `0 6px 20px ${colors.shadow}` }}
      >
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primaryText' : 'secondaryText';
          return (
            <Tab
              key={name}
              testID={`tab-${name}`}
              role={TAB_ROLE}
              aria-label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              $isSelected={isSelected}
            >
              <Icon icon={icon} color={color} size={22} />
              <Text variant="smallBold" color={color} hasLimitedScale>
                {t(`tabs.${name}`)}
              </Text>
            </Tab>
          );
        })}
      </Bar>
    </>
  );
}

const Bar = styled.View`
  position: absolute;
  left: 10%;
  right: 10%;
  height: ${TAB_BAR_HEIGHT}px;
  flex-direction: row;
  padding: 5px;
  border: 1px solid ${({ theme }) => theme.colors.border};
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Tab = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${RADII.pill}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primaryTint' : 'card']};
`;

const styles = StyleSheet.create({
  fade: { position: 'absolute', bottom: 0, width: '100%', pointerEvents: 'none' },
});
