from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.home import service
from leadlight.home.schemas import HomeResponse

blueprint = create_authenticated_blueprint("home")


@blueprint.get("/home")
@blueprint.output(HomeResponse)
def get_home() -> HomeResponse:
    return service.get_home(get_caller())
