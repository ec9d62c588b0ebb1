"""Receivable titles, payments, bank slips and Pix."""
