import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { createTextLayer } from '../../../../src/features/stories/document/factories';
import { TextContent } from '../../../../src/features/stories/renderer/TextContent';

test.each([
  ['short text is laid out at three times', 'Hello', 3],
  ['text as tall as the frame is laid out at', 'Hello\n'.repeat(20), 1],
])('enlarged %s the export resolution', (_, text, expectedOversampling) => {
  const layer = createTextLayer({ text, fontSize: 100 }, { scale: 3 });

  render(<TextContent layer={layer} unitSize={0.3} />);

  const [textElement] = screen.getAllByText(/Hello/, { includeHiddenElements: true });
  expect(textElement).toHaveStyle({ fontSize: (100 * expectedOversampling) / PixelRatio.get() });
});
