/** A page has no say in the picture that a browser takes of it. */
export async function hideFromAppSwitcher(_hidden: boolean): Promise<void> {}
