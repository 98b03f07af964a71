export function toggleValue<Value>(values: Value[], value: Value) {
  return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value];
}
