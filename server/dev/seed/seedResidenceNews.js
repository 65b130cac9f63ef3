export async function seedResidenceNews() {}
