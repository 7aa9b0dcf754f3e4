/** One control in the scenario panel. The first of `values` is the default. */
export interface ScenarioOption {
  label: string;
  values: readonly [string, ...string[]];
}

export type ScenarioOptions = Record<string, ScenarioOption>;

/** The selected value of each option in `Options`. */
export type ScenarioOf<Options extends ScenarioOptions> = {
  [Key in keyof Options]: Options[Key]['values'][number];
};
