import { act, fireEvent, screen } from '@testing-library/react-native';

type Stroke = [x: number, y: number][];

/** Gives the pad a size, as the phone does when it first draws it or is rotated. */
export function layOutPad(label: string | RegExp, width: number) {
  fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { width, height: width / 2 } } });
}

/** Sends what the pad's web view does once its canvas holds these strokes. */
export function drawOnPad(label: string | RegExp, strokes: Stroke[]) {
  const data = JSON.stringify(strokes.map((stroke) => ({ points: stroke.map(([x, y]) => ({ x, y, time: 0 })) })));
  for (const message of ['BEGIN', 'END', data]) {
    const [webView] = screen.getByLabelText(label).findAll((node) => node.props.onMessage);
    act(() => webView.props.onMessage({ nativeEvent: { data: message } }));
  }
}

export function signOnPad(label: string | RegExp = /signature$/i) {
  layOutPad(label, 300);
  drawOnPad(label, [
    [
      [20, 100],
      [60, 30],
      [110, 110],
      [200, 50],
    ],
  ]);
}
