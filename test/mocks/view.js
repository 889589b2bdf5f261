import { Children, Fragment } from 'react';
import { View } from 'react-native';

const { render } = View.prototype;

const looseText = (children) =>
  Children.toArray(children).flatMap((child) => {
    if (child.type === Fragment) return looseText(child.props.children);

    return typeof child === 'object' || child === '' ? [] : [child];
  });

// A browser draws text that is outside <Text>, such as a stray 0. A phone does not.
View.prototype.render = function strictRender() {
  const [text] = looseText(this.props.children);
  if (text !== undefined) throw new Error(`Text outside <Text>: ${text}`);

  return render.call(this);
};
