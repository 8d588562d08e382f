export const usesMouse: boolean = window.matchMedia('(pointer: fine)').matches;
