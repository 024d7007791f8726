import { listStepTimers } from '@domain/parsing/stepTimer';

const TEXT =
  'Fry the onion for 2 minutes. Add the rice and simmer for 12 to 14 minutes.';

function listTimers(text, timerSeconds = null, timerLabel = null) {
  return listStepTimers({ text, timerSeconds, timerLabel });
}

it('lists each wait in the order of the text', () => {
  expect(listTimers(TEXT)).toEqual([
    { seconds: 120, label: 'Fry' },
    { seconds: 720, label: 'Simmer' },
  ]);
});

it('replaces the closest wait with the stored timer', () => {
  expect(listTimers(TEXT, 840, 'Rice')).toEqual([
    { seconds: 120, label: 'Fry' },
    { seconds: 840, label: 'Rice' },
  ]);
});

it('keeps a stored timer that the text does not state', () => {
  expect(listTimers('Bake until golden.', 1500, 'Pie')).toEqual([
    { seconds: 1500, label: 'Pie' },
  ]);
});

it('gives an interval no timer', () => {
  expect(
    listTimers('Simmer for 30 minutes, stirring every 5 minutes.'),
  ).toEqual([{ seconds: 1800, label: 'Simmer' }]);
});

it("does not label a wait with the previous one's verb", () => {
  expect(listTimers('Rest for 1 minute, then stir for 30 seconds.')).toEqual([
    { seconds: 60, label: 'Rest' },
    { seconds: 30, label: null },
  ]);
});
