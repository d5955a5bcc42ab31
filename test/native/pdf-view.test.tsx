import './fakes';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PdfView } from '@/native/pdf-view';

function renderPdfView(localUri = 'file:///cache/form.pdf') {
  const onPageChange = jest.fn();
  const onError = jest.fn();
  render(
    <PdfView
      localUri={localUri}
      accessibilityLabel="Decision"
      backgroundColor="white"
      onPageChange={onPageChange}
      onError={onError}
    />,
  );
  const nativeView = screen.root.find((node) => typeof node.type === 'string' && 'path' in node.props);
  const emitMessage = (message: string) => fireEvent(nativeView, 'change', { nativeEvent: { message } });
  return { nativeView, emitMessage, onPageChange, onError };
}

test('does not trust all certificates', () => {
  expect(renderPdfView().nativeView.props.trustAllCerts).toBe(false);
});

test('opens a file whose name contains a percent sign', () => {
  const { path } = renderPdfView('file:///cache/100%25%20done.pdf').nativeView.props;
  const openedPath = Platform.OS === 'ios' ? decodeURIComponent(path) : path;

  expect(openedPath).toBe('/cache/100% done.pdf');
});

test.each([
  ['loadComplete|3|595|842', 1],
  ['pageChanged|2|3', 2],
])('reports the page for the native message %s', (message, expectedPageNumber) => {
  const { emitMessage, onPageChange } = renderPdfView();

  emitMessage(message);

  expect(onPageChange).toHaveBeenCalledWith(expectedPageNumber, 3);
});

test('reports a file that cannot be rendered', () => {
  const { emitMessage, onError } = renderPdfView();

  emitMessage('error|Password required');

  expect(onError).toHaveBeenCalledTimes(1);
});
