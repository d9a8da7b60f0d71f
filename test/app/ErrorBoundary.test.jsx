import { fireEvent, render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from '../../src/app/ErrorBoundary';
import { Text } from '../../src/design-system';

test('mounts its children again after Retry has reset the cause', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isCorrupt = true;
  function Content() {
    if (isCorrupt) {
      throw new Error('Corrupt data');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary onReset={() => (isCorrupt = false)}>
      <Content />
    </ErrorBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
