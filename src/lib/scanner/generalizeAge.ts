/** Returns the decade of an exact age, with the sex of a shorthand form: "47yoM" becomes "40s M". */
export function generalizeAge(ageText: string): string {
  const years = Number.parseInt(ageText, 10);
  const sex = /[mf]$/i.exec(ageText)?.[0].toUpperCase();
  const decade = years >= 90 ? '90+' : `${Math.floor(years / 10) * 10}s`;
  return [years < 10 ? 'under 10' : decade, sex].filter(Boolean).join(' ');
}
