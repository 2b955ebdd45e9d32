export async function runPreviewCommand(_args: string[]): Promise<void> {}
