/** Remembers a result for as long as its immutable argument lives. */
export function memoize<Input extends object, Output>(
  derive: (input: Input) => Output,
): (input: Input) => Output {
  const results = new WeakMap<Input, Output>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = derive(input);
      results.set(input, result);
    }
    return result;
  };
}
