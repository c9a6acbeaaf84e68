import { Component } from 'react';

/** The scripts that the app has sent into web views. */
export const injected: string[] = [];

/** Draws nothing. A test speaks for its page by calling `onMessage`. */
export class WebView extends Component {
  injectJavaScript = (script: string) => void injected.push(script);
  render = () => null;
}
