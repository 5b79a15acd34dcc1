import { fireEvent, render, screen } from '@testing-library/react-native';

import type { PdfViewProps } from '../services/native-views';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function buildView(props: Partial<PdfViewProps> = {}) {
  return <PdfView uri="file:///a.pdf" mode="paged" {...props} />;
}

function getPdf() {
  return screen.UNSAFE_getByType('Pdf' as never);
}

test.each([
  ['Password required or incorrect password.', 'password'],
  ['Load pdf failed. path=/password.pdf', 'damaged'],
  ['File not in PDF format or corrupted', 'damaged'],
])('reports "%s" as %s', (message, expectedFailure) => {
  const onError = jest.fn();
  render(buildView({ onError }));
  getPdf().props.onError(new Error(message));
  expect(onError).toHaveBeenCalledWith(expectedFailure);
});

test('reports the page count without the other arguments of the library', () => {
  const onLoad = jest.fn();
  render(buildView({ onLoad }));
  fireEvent(getPdf(), 'loadComplete', 3, '/a.pdf');
  expect(onLoad.mock.calls).toEqual([[3]]);
});

test('reports no page count for a thumbnail, where Android always counts one', () => {
  render(buildView({ mode: 'thumbnail', onLoad: jest.fn() }));
  expect(getPdf().props).toMatchObject({ singlePage: true, onLoadComplete: undefined });
});

test('lets touches pass through a thumbnail', () => {
  render(buildView({ mode: 'thumbnail' }));
  expect(screen.root.props.pointerEvents).toBe('none');
});

test('loads the file again for a new password', () => {
  render(buildView());
  const firstInstance = getPdf();
  screen.rerender(buildView({ password: 'secret' }));
  expect(getPdf() === firstInstance).toBe(false);
});
