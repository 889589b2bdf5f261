import PropTypes from 'prop-types';
import React from 'react';
import { FlatList, SectionList } from 'react-native';

import { Section } from '../Section';
import { View } from '../View';
import { Frame } from './components/Frame';
import { style } from './Screen.style';

const keyOf = ({ id }) => id;

const renderSectionHeader = ({ section }) => (section.title ? <Section title={section.title} /> : null);

const renderSectionFooter = () => <View style={style.sectionEnd} />;

const ListScreen = ({ actions, after, children, empty, footer, headerTitle, subtitle, title, onBack, ...others }) => {
  const List = others.sections ? SectionList : FlatList;

  return (
    <Frame {...{ actions, footer, headerTitle, subtitle, title, onBack }}>
      {(heading, contentStyle) => (
        <List
          contentContainerStyle={contentStyle}
          initialNumToRender={14}
          keyboardShouldPersistTaps="handled"
          keyExtractor={keyOf}
          ListEmptyComponent={empty ? <View>{empty}</View> : null}
          ListFooterComponent={after ? <View style={[style.spaced, style.after]}>{after}</View> : null}
          ListHeaderComponent={
            <View style={[style.spaced, style.before]}>
              {heading}
              {children}
            </View>
          }
          style={style.scroll}
          maxToRenderPerBatch={6}
          windowSize={5}
          {...(others.sections && { renderSectionFooter, renderSectionHeader, stickySectionHeadersEnabled: false })}
          {...others}
        />
      )}
    </Frame>
  );
};

ListScreen.propTypes = {
  actions: PropTypes.array,
  after: PropTypes.node,
  children: PropTypes.node,
  empty: PropTypes.node,
  footer: PropTypes.node,
  headerTitle: PropTypes.node,
  subtitle: PropTypes.node,
  title: PropTypes.string,
  onBack: PropTypes.func,
};

export { ListScreen };
