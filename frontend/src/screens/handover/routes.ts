/** A null `departmentId` means every department of the service. */
export interface HandoverScope {
  serviceId: string;
  departmentId: string | null;
}

export interface CitizenParams {
  serviceId: string;
  citizenId: string;
}

export type HandoverRoutes = {
  Handover: undefined;
  HandoverNoteForm: HandoverScope;
  UnseenChanges: undefined;
  Away: CitizenParams;
  AwayForm: CitizenParams & { id?: string };
  SupportNote: CitizenParams;
  SupportNoteForm: CitizenParams;
};
