/** Has a browser ask before it closes or reloads the page. A phone has nothing of the kind. */
export const useUnloadQuestion: (asks: boolean) => void = () => undefined;
