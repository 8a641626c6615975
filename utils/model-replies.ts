/** How many tags an item gets from the model, and how many points a summary has. */
export const LIST_LENGTH = { minimum: 3, maximum: 6 } as const;
