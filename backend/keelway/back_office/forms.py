import pydantic
from flask_wtf import FlaskForm
from pydantic.alias_generators import to_snake
from wtforms import DecimalField, EmailField, Field, IntegerField, StringField, TextAreaField
from wtforms.validators import DataRequired, InputRequired, Length, ValidationError
from wtforms.widgets import HiddenInput

from keelway.core.errors import FieldError, InvalidValueError
from keelway.core.i18n import SOURCE_LANGUAGE
from keelway.core.schemas import Money, normalize_email

MAX_REASON_LENGTH = 1000


class EmailForm(FlaskForm):  # type: ignore[misc]
    email = EmailField("E-mail address", [DataRequired("Enter an e-mail address.")])

    def validate_email(self, field: Field) -> None:
        try:
            field.data = normalize_email(field.data.strip())
        except InvalidValueError as error:
            raise ValidationError(error.message.render(SOURCE_LANGUAGE)) from error


class CodeForm(FlaskForm):  # type: ignore[misc]
    code = StringField("Six-digit code", [DataRequired("Enter the code."), Length(max=16)])


class ReasonForm(FlaskForm):  # type: ignore[misc]
    reason = TextAreaField(
        "Reason", [DataRequired("Give a reason."), Length(max=MAX_REASON_LENGTH)]
    )


class AppointmentForm(EmailForm, ReasonForm):
    pass


class DepositForm(ReasonForm):
    revision = IntegerField(validators=[InputRequired()], widget=HiddenInput())
    refund_amount = DecimalField("Return to the shipper", [InputRequired("Enter an amount.")])

    def validate_refund_amount(self, field: Field) -> None:
        try:
            field.data = pydantic.TypeAdapter(Money).validate_python(field.data)
        except pydantic.ValidationError as error:
            raise ValidationError("Enter 0 or more, with at most 2 decimals.") from error


def add_field_error(form: FlaskForm, error: FieldError) -> None:
    """Show a service's error beside its field. `form` must have been validated."""
    for name, message in error.fields.items():
        form[to_snake(name)].errors.append(message.render(SOURCE_LANGUAGE))
