export const usesMouse: boolean = false;
