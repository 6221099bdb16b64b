import { fireEvent, screen } from '@testing-library/react-native';

import { tap } from '../actions.ts';
import { openBeat } from '../editor.ts';

function namesOf(role: 'radio' | 'checkbox') {
  return screen
    .getAllByRole(role)
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

test('the length selector offers only 1, 2, 4 and 8 measures', async () => {
  await openBeat();

  await tap('Pattern length');

  expect(namesOf('radio')).toEqual(['1 measure', '2 measures', '4 measures', '8 measures']);
});

test('choosing 4 measures shows 64 steps', async () => {
  await openBeat();

  await tap('Pattern length');
  await tap('4 measures');
  await screen.findByRole('button', { name: 'Pattern length', value: { text: '4 measures' } });

  const pages = screen.getAllByRole('button', { name: /^Steps/ });
  const steps = pages.flatMap((page) => {
    fireEvent.press(page);
    return namesOf('checkbox');
  });
  expect(steps).toEqual(Array.from({ length: 64 }, (_, step) => `Step ${step + 1}`));
});
