import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import PropTypes from 'prop-types';
import React, { useContext } from 'react';
import StyleSheet from 'react-native-extended-stylesheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';
import { StepBack } from './StepBack';
import { useTheme } from '../../../theme';
import { ClearView } from '../../ClearView';
import { Text } from '../../Text';
import { View } from '../../View';
import { style } from '../Screen.style';

// What Screen and ListScreen share. `children` is called with the heading, the content's style and its top inset.
const Frame = ({ actions, children, footer, headerTitle, subtitle, title, onBack }) => {
  useTheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const insets = useSafeAreaInsets();

  const state = route && navigation.getState();
  const isTab = state?.type === 'tab';
  const hasBack = onBack || (state && !isTab && state.routes[0].key !== route.key);
  const bottom = { paddingBottom: (isTab ? 0 : insets.bottom) + StyleSheet.value('$spaceM') };
  const top = { paddingTop: insets.top + StyleSheet.value('$headerHeight + $spaceXS') };

  const heading =
    (title && !isTab) || subtitle ? (
      <View style={style.heading}>
        {title && !isTab ? (
          <Text heading title>
            {title}
          </Text>
        ) : null}
        {subtitle ? <Text muted>{subtitle}</Text> : null}
      </View>
    ) : null;

  return (
    <ClearView style={style.screen}>
      {route && onBack && <StepBack onBack={onBack} />}
      <Header
        actions={actions}
        headerTitle={headerTitle}
        title={isTab ? title : undefined}
        onBack={hasBack ? onBack ?? (() => navigation.goBack()) : undefined}
      />
      {children(heading, [style.column, style.content, top, !footer && bottom], top.paddingTop)}
      {footer ? <View style={[style.column, style.footer, bottom]}>{footer}</View> : null}
    </ClearView>
  );
};

Frame.propTypes = {
  actions: PropTypes.array,
  children: PropTypes.func.isRequired,
  footer: PropTypes.node,
  headerTitle: PropTypes.node,
  subtitle: PropTypes.node,
  title: PropTypes.string,
  onBack: PropTypes.func,
};

export { Frame };
