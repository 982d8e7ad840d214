// Invitation and join mail goes to an address that someone typed, so it does not name the citizen.
import { LONG_CODE_DAYS, SHORT_CODE_MINUTES, type Language } from '@dagsro/contract';
import type { OneTimeCode } from '../../models';

interface Names {
  serviceName: string;
  citizenName: string;
}
type Template = (names: Names) => { subject: string; beforeCode: string; afterCode: string };

const TEMPLATES: Record<Language, Record<OneTimeCode['kind'], Template>> = {
  en: {
    invitation: ({ serviceName }) => ({
      subject: `${serviceName} invites you to Dagsro`,
      beforeCode: `${serviceName} invites you to Dagsro. Open the app, choose "Accept invitation" and type this code:`,
      afterCode: `The code works once and lasts ${LONG_CODE_DAYS} days. If you already use Dagsro with this address, sign out first and accept with your current password.`,
    }),
    join: ({ serviceName }) => ({
      subject: `Add a citizen from ${serviceName} in Dagsro`,
      beforeCode: `${serviceName} lets you add one of its citizens to your service. Sign in as an administrator with this address, open Invitations, choose "Add a citizen with a code" and type this code:`,
      afterCode: `The code works once and lasts ${LONG_CODE_DAYS} days.`,
    }),
    passwordReset: () => ({
      subject: 'Your code for a new Dagsro password',
      beforeCode: 'Type this code in Dagsro to choose a new password:',
      afterCode: `The code works once and lasts ${SHORT_CODE_MINUTES} minutes. If you did not ask for it, ignore this email. Your password stays the same.`,
    }),
    signIn: ({ citizenName }) => ({
      subject: 'Sign-in code for Dagsro',
      beforeCode: `This code signs in ${citizenName}. Open Dagsro on their device, choose "Sign in with a code" and type it:`,
      afterCode: `The code works once and lasts ${SHORT_CODE_MINUTES} minutes. If the device is already signed in, choose "Add a service with a code" in Settings.`,
    }),
  },
  da: {
    invitation: ({ serviceName }) => ({
      subject: `${serviceName} inviterer dig til Dagsro`,
      beforeCode: `${serviceName} inviterer dig til Dagsro. Åbn appen, vælg "Tag imod invitation", og skriv denne kode:`,
      afterCode: `Koden kan bruges én gang og gælder i ${LONG_CODE_DAYS} dage. Bruger du allerede Dagsro med denne adresse, så log ud først, og tag imod med din nuværende adgangskode.`,
    }),
    join: ({ serviceName }) => ({
      subject: `Tilføj en borger fra ${serviceName} i Dagsro`,
      beforeCode: `${serviceName} giver dig lov til at tilføje en af deres borgere til dit tilbud. Log ind som administrator med denne adresse, åbn Invitationer, vælg "Tilføj en borger med en kode", og skriv denne kode:`,
      afterCode: `Koden kan bruges én gang og gælder i ${LONG_CODE_DAYS} dage.`,
    }),
    passwordReset: () => ({
      subject: 'Din kode til en ny adgangskode i Dagsro',
      beforeCode: 'Skriv denne kode i Dagsro for at vælge en ny adgangskode:',
      afterCode: `Koden kan bruges én gang og gælder i ${SHORT_CODE_MINUTES} minutter. Har du ikke bedt om den, kan du se bort fra denne mail. Din adgangskode er uændret.`,
    }),
    signIn: ({ citizenName }) => ({
      subject: 'Loginkode til Dagsro',
      beforeCode: `Denne kode logger ${citizenName} ind. Åbn Dagsro på borgerens enhed, vælg "Log ind med en kode", og skriv den:`,
      afterCode: `Koden kan bruges én gang og gælder i ${SHORT_CODE_MINUTES} minutter. Er enheden allerede logget ind, så vælg "Tilføj et tilbud med en kode" under Indstillinger.`,
    }),
  },
};

export interface MailContext extends Partial<Names> {
  language: Language;
}

/** Prevents a name with line breaks from adding lines to a mail. */
const collapseWhitespace = (value = '') => value.replace(/\s+/g, ' ');

export function composeCodeMail(kind: OneTimeCode['kind'], code: string, context: MailContext) {
  const { subject, beforeCode, afterCode } = TEMPLATES[context.language][kind]({
    serviceName: collapseWhitespace(context.serviceName),
    citizenName: collapseWhitespace(context.citizenName),
  });
  return { subject, text: `${beforeCode}\n\n${code}\n\n${afterCode}\n` };
}
