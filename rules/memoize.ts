interface Memory<Input, Output> {
  get(input: Input): Output | undefined;
  has(input: Input): boolean;
  set(input: Input, output: Output): unknown;
}

function remembering<Input, Output>(
  results: Memory<Input, Output>,
  derive: (input: Input) => Output,
): (input: Input) => Output {
  return (input) => {
    let result = results.get(input);
    if (result === undefined && !results.has(input)) {
      result = derive(input);
      results.set(input, result);
    }
    return result as Output;
  };
}

/** Remembers a result for as long as its immutable argument lives. */
export function memoize<Input extends object, Output>(
  derive: (input: Input) => Output,
): (input: Input) => Output {
  return remembering(new WeakMap(), derive);
}

/** Keeps every result while the returned function lives: for few arguments, or for one job. */
export function memoizeForGood<Input extends string | number, Output>(
  derive: (input: Input) => Output,
): (input: Input) => Output {
  return remembering(new Map(), derive);
}
