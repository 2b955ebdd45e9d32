// The list lengths are coprime, so a pair repeats only after 41 × 43 names.
const FIRST_NAMES =
  `Ava Noah Mia Liam Zoe Mateo Isla Kai Nora Omar Lena Theo Priya Jonah Camila Ezra Hana Felix Amara
  Owen Sofía Dev Ruby Malik Elise Tomás Wren Idris June Caleb Yara Miles Ingrid Arjun Tessa Diego
  Naomi Silas Mei Jamal Clara`.split(/\s+/);

const LAST_NAMES =
  `Abbott Nguyen Castillo Okoye Brandt Patel Whitaker Haddad Lindgren Morales Kim Foster Adeyemi
  Novak Reyes Sullivan Tanaka Dubois Chowdhury Ellis Vargas O’Neill Petrov Jensen Mbeki Romano
  Hughes Yilmaz Carter Singh Kowalski Baptiste Greene Ito Farah Lopez Weiss Tran Murphy Osei Bennett
  Zhang Rivera`.split(/\s+/);

export function generateName(index: number): { first_name: string; last_name: string } {
  return {
    first_name: FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
    last_name: LAST_NAMES[index % LAST_NAMES.length] ?? '',
  };
}
