from prontia.errors import ConflictError


class AppointmentNotesConflictError(ConflictError):
    code = "appointment_notes_conflict"
    message = "The appointment's stored notes differ from expectedNotes"
