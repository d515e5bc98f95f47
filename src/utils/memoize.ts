/**
 * Remembers one result for each first argument, for as long as that object
 * lives and the other arguments stay the same. Since state is immutable, this
 * hands screens the same object until what they show has changed.
 */
export function memoize<Subject extends object, Rest extends unknown[], Result>(
  compute: (subject: Subject, ...rest: Rest) => Result,
): (subject: Subject, ...rest: Rest) => Result {
  const remembered = new WeakMap<Subject, {rest: Rest; result: Result}>();
  return (subject, ...rest) => {
    const last = remembered.get(subject);
    if (last && rest.every((value, index) => value === last.rest[index])) {
      return last.result;
    }
    const result = compute(subject, ...rest);
    remembered.set(subject, {rest, result});
    return result;
  };
}

/** Remembers a result for good, for each set of options with the same JSON. */
export function memoizeByValue<Options, Result>(
  compute: (options: Options) => Result,
): (options: Options) => Result {
  const remembered = new Map<string, Result>();
  return options => {
    const key = JSON.stringify(options);
    const result = remembered.get(key) ?? compute(options);
    remembered.set(key, result);
    return result;
  };
}
