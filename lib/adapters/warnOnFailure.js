/**
 * Calls `operation` synchronously and logs its exception or rejection. The returned promise never
 * rejects, so a caller may ignore it.
 */
export async function warnOnFailure(description, operation) {
  try {
    await operation();
  } catch (error) {
    console.warn(`${description} failed:`, error);
  }
}
