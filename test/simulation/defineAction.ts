import fc from 'fast-check';
import type { Simulation } from './Simulation';

export interface Action {
  run(simulation: Simulation): Promise<void>;
  toString(): string;
}

/** An arbitrary action, which prints its name and parameters in a counterexample. */
export function defineAction<Parameters extends object>(
  name: string,
  parameters: { [Key in keyof Parameters]: fc.Arbitrary<Parameters[Key]> },
  run: (simulation: Simulation, parameters: Parameters) => Promise<void>,
): fc.Arbitrary<Action> {
  return fc.record<Parameters>(parameters).map(values => ({
    run: simulation => run(simulation, values as Parameters),
    toString: () => `${name} ${JSON.stringify(values)}`,
  }));
}

export function defineSequence(...actions: fc.Arbitrary<Action>[]): fc.Arbitrary<Action> {
  return fc.tuple(...actions).map(steps => ({
    async run(simulation) {
      for (const step of steps) {
        await step.run(simulation);
      }
    },
    toString: () => steps.join(', '),
  }));
}
