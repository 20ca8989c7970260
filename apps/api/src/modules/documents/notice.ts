/** Email is not private enough for the document, or even its title. */
export function newDocumentLetter(policyNumber: string, link: string) {
  const ending = policyNumber.slice(-4);
  return {
    en: {
      subject: 'You have a new policy document',
      text: `There is a new document for your policy ending in ${ending}. Sign in to read it:\n\n${link}\n\nYou chose paperless delivery, so no copy is in the mail. Call us for one, free of charge.`,
    },
    es: {
      subject: 'Tiene un nuevo documento de su póliza',
      text: `Hay un nuevo documento de su póliza que termina en ${ending}. Inicie sesión para leerlo:\n\n${link}\n\nUsted eligió la entrega sin papel, así que no le enviaremos copia por correo postal. Si quiere una, llámenos; no tiene costo.`,
    },
  };
}
