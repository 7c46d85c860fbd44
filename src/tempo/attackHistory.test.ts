import {
  addLagProducts,
  appendAttack,
  createAttackHistory,
  discardAttacksBefore,
} from './attackHistory';

test('multiplies only the kept attacks, after more than its capacity were appended', () => {
  const history = createAttackHistory(4);
  for (let substep = 1; substep <= 10; substep++) {
    discardAttacksBefore(history, substep - 2);
    appendAttack(history, substep, substep);
  }
  const sums = new Float32Array(4);

  addLagProducts(history, history.end - 1, 1, sums);

  expect([...sums]).toEqual([10 * 10, 10 * 9, 10 * 8, 0]);
});
