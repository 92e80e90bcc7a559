const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** The API's codes, such as `timeout`, and Expo's, such as `ERR_LOCATION_UNAVAILABLE`. */
const ERROR_CODE_PATTERN = /^([a-z_]+|E(RR)?_[A-Z_]+)$/;
const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Copies an error's class name, code and stack frames. Its message, cause and other properties
 * are left out, because they can quote a phone number, a location, a code or a token.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);
  const name = ERROR_NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : 'Error';
  const code = 'code' in thrownValue ? String(thrownValue.code) : '';
  const message = ERROR_CODE_PATTERN.test(code) ? `${name} (${code})` : name;
  const frames = (thrownValue.stack ?? '')
    .replace(thrownValue.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join('\n') });
}
