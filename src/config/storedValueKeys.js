// Keys of useStoredValue that more than one area uses.

// Set during onboarding and cleared when the Career tab first opens.
export const IS_FIRST_VISIT_KEY = 'isFirstVisit';
