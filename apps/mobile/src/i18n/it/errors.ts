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
  internal_error: 'Qualcosa è andato storto da parte nostra. Riprova.',

  wrong_password: 'Password errata. Se l’hai dimenticata, accedi con un link via e-mail.',
  link_expired: 'Il link è scaduto o è già stato usato. Chiedine uno nuovo.',
  wrong_code: 'Il codice è errato o scaduto. Controlla l’ultima e-mail.',
};
