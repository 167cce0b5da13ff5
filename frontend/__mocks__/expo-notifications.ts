// A phone that refuses notifications, unless a test says otherwise.
const refused = async (): Promise<object> => ({ status: 'denied', granted: false, canAskAgain: false });

export const AndroidImportance = { HIGH: 6 };
export const getPermissionsAsync = jest.fn(refused);
export const requestPermissionsAsync = jest.fn(refused);
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove() {} }));
