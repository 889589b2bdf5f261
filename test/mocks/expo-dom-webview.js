// A DOM component's web view, with no page in it. A test plays the page through `onMessage` and `phone.injected`.
jest.mock('@expo/dom-webview', () => {
  const { createElement, forwardRef, useImperativeHandle } = require('react');
  const { View } = require('react-native');

  const { phone } = require('../phone');

  const WebView = forwardRef(function WebView(props, ref) {
    useImperativeHandle(ref, () => ({ injectJavaScript: (script) => (phone.injected ??= []).push(script) }), []);

    return createElement(View, { ...props, testID: 'web-view' });
  });

  return { WebView };
});

// Where the page comes from is otherwise asked of the development server.
jest.mock('../../node_modules/expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
