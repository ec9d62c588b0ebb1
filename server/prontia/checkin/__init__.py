"""Check-in by the reception's QR code or an appointment's code."""
