interface Memory<Input, Output> {
  get(input: Input): Output | undefined;
  set(input: Input, output: Output): unknown;
}

function remembering<Input, Output>(
  results: Memory<Input, Output>,
  derive: (input: Input) => Output,
): (input: Input) => Output {
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = derive(input);
      results.set(input, result);
    }
    return result;
  };
}

/** Remembers a result for as long as its immutable argument lives. */
export function memoize<Input extends object, Output>(
  derive: (input: Input) => Output,
): (input: Input) => Output {
  return remembering(new WeakMap(), derive);
}

/** Never forgets, so it is only for arguments of which there are few, such as days and colours. */
export function memoizeForGood<Input extends string | number, Output>(
  derive: (input: Input) => Output,
): (input: Input) => Output {
  return remembering(new Map(), derive);
}
