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
