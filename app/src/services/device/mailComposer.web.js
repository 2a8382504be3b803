// In a browser, expo-mail-composer only builds a mailto link, and writes each space in it as "+".
export const hasMailComposer = async () => false;
