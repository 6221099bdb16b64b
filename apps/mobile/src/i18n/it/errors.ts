import { MAX_PENDING_INVITATIONS } from '@stepjam/core/api/invitations';
import { MAX_SAMPLES_PER_USER } from '@stepjam/core/samples';

import type { errors as en } from '../en/errors.ts';

export const errors: typeof en = {
  unreachable: 'Server non raggiungibile',
  timeout: 'Server non raggiungibile',

  invalid_request: 'Il server non ha accettato la richiesta. Controlla e riprova.',
  unauthenticated: 'La sessione è terminata. Accedi di nuovo per continuare.',
  forbidden: 'Non hai accesso a questo contenuto.',
  not_found: 'Questo contenuto non esiste più.',
  too_large: 'È troppo grande per essere inviato.',
  rate_limited: 'Troppi tentativi. Aspetta un po’, poi riprova.',
  unavailable: 'Il server è occupato. Riprova tra un momento.',
  internal_error: 'Abbiamo avuto un problema. Riprova.',

  wrong_password: 'Password errata. Se l’hai dimenticata, accedi con un link via e-mail.',
  link_expired: 'Il link è scaduto o è già stato usato. Chiedine uno nuovo.',
  wrong_code: 'Il codice è errato o scaduto. Controlla l’ultima e-mail.',

  song_deleted: 'Questo brano è stato eliminato',
  song_limit: 'Hai raggiunto il numero massimo di brani. Eliminane uno per fare spazio.',
  socket_limit: 'Hai troppi brani aperti sui tuoi dispositivi. Chiudine uno.',
  block_limit: 'Non puoi bloccare altre persone. Prima sbloccane una.',
  edit_refused: 'Non c’è spazio nel brano. Prima elimina una traccia.',
  version_limit: 'Questo brano ha raggiunto il numero massimo di versioni con nome.',

  cannot_invite_self: 'Questo è il tuo indirizzo.',
  already_participant: 'Questa persona partecipa già al brano.',
  already_invited: 'Questo indirizzo ha già un invito. Revocalo per inviarne uno nuovo.',
  too_many_invitations: `Un brano può avere ${MAX_PENDING_INVITATIONS} inviti in attesa. Prima revocane uno.`,
  invitation_not_found: 'Non troviamo questo invito. Controlla il link o il codice.',
  invitation_used: 'Questo invito è già stato usato. Chiedine uno nuovo.',
  invitation_revoked: 'Questo invito è stato revocato.',
  invitation_expired: 'Questo invito è scaduto. Chiedine uno nuovo.',

  sample_limit: `${MAX_SAMPLES_PER_USER} su ${MAX_SAMPLES_PER_USER} usati. Elimina un campione per fare spazio.`,
  invalid_wav: 'Questo file WAV non è utilizzabile.',
  wrong_offset: 'Il caricamento si è interrotto. Riprova.',
  too_many_uploads: 'Troppi caricamenti non completati. Riprova domani.',

  empty_arrangement: 'Prima aggiungi un pattern all’arranger',
  invalid_ogg: 'Il file esportato è danneggiato. Esportalo di nuovo.',
  export_quota: 'Hai esaurito lo spazio per i mix. Eliminane uno.',
  export_unfinished: 'Il caricamento di questo mix non è finito.',
  export_finished: 'Questo mix è già stato caricato.',
};
