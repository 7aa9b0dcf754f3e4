/** Mutes `console.warn`, for tests that inject a fault which the app logs. */
export function muteWarnings(): void {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());
}
