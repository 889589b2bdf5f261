import { Children, Fragment } from 'react';
import { View } from 'react-native';

const { render } = View.prototype;

const looseText = (children) =>
  Children.toArray(children).flatMap((child) => {
    if (child.type === Fragment) return looseText(child.props.children);

    return typeof child === 'object' || child === '' ? [] : [child];
  });

const wrongType = (values, type) =>
  Object.entries(values).find(([, value]) => value !== undefined && value !== null && typeof value !== type);

// Android casts these, and crashes on what `&&` can leave behind.
const uncastable = ({ accessibilityHint, accessibilityLabel, accessibilityState = {}, 'aria-label': label }) =>
  wrongType({ accessibilityHint, accessibilityLabel, label }, 'string') ?? wrongType(accessibilityState, 'boolean');

// A browser draws text that is outside <Text>, such as a stray 0. A phone does not.
View.prototype.render = function strictRender() {
  const [text] = looseText(this.props.children);
  if (text !== undefined) throw new Error(`Text outside <Text>: ${text}`);

  const [name, value] = uncastable(this.props) ?? [];
  if (name) throw new Error(`A view's ${name} cannot be a ${typeof value}`);

  return render.call(this);
};
