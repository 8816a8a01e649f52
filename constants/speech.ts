export const SPEECH_SPEED_RANGE = { minimum: 0.5, maximum: 3, step: 0.1 };
