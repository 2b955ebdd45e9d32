export async function runCreateCommand(_args: string[]): Promise<void> {}
