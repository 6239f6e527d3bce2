/** "Minjun · Tigers · January" */
export const namesOf = (
  { childName, classTitle }: { childName: string; classTitle: string },
  ...more: string[]
) => [childName, classTitle, ...more].join(' · ');
