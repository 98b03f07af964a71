/** Effects that run for as long as a user is signed in. */
export function useWardrobeSession() {}
